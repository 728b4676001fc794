/** Finds worklet errors that crash on a phone, but not in Jest or a browser, which have one runtime. */
import ts from 'typescript';

/** The Babel plugin turns the function arguments of these hooks into worklets. */
const WORKLET_HOOKS = [
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
];
const WORKLET_LIBRARIES = [
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
];

type FunctionNode =
  ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction;

function isFunctionNode(node: ts.Node): node is FunctionNode {
  return (
    ts.isFunctionDeclaration(node) ||
    ts.isFunctionExpression(node) ||
    ts.isArrowFunction(node)
  );
}

function listDescendants(node: ts.Node): ts.Node[] {
  return node
    .getChildren()
    .flatMap(child => [child, ...listDescendants(child)]);
}

function isArgumentOf(node: ts.Node, calleeNames: string[]): boolean {
  const { parent } = node;
  return (
    ts.isCallExpression(parent) &&
    calleeNames.includes(parent.expression.getText()) &&
    parent.expression !== node
  );
}

function isWorklet(node: ts.Node): node is FunctionNode {
  return (
    isFunctionNode(node) &&
    (isArgumentOf(node, WORKLET_HOOKS) ||
      /^\{\s*'worklet'/.test(node.body?.getText() ?? ''))
  );
}

function isInside(node: ts.Node, ancestor: ts.Node): boolean {
  return (
    ts.findAncestor(node, candidate => candidate === ancestor) !== undefined
  );
}

function isPlainFunction(declaration: ts.Node): boolean {
  const value = ts.isVariableDeclaration(declaration)
    ? declaration.initializer
    : declaration;
  return value !== undefined && isFunctionNode(value) && !isWorklet(value);
}

function isImportedFromPlainLibrary(declaration: ts.Node): boolean {
  const specifier = ts.findAncestor(
    declaration,
    ts.isImportDeclaration,
  )?.moduleSpecifier;
  return (
    specifier !== undefined &&
    ts.isStringLiteral(specifier) &&
    !specifier.text.startsWith('.') &&
    !WORKLET_LIBRARIES.includes(specifier.text)
  );
}

/** A worklet copies its captures when it is defined, and a worklet declaration is not hoisted. */
function isDeclaredLater(declaration: ts.Node, worklet: ts.Node): boolean {
  const getScope = (node: ts.Node): ts.Node =>
    ts.findAncestor(node.parent, isFunctionNode) ?? node.getSourceFile();
  return (
    getScope(declaration) === getScope(worklet) &&
    declaration.pos >= worklet.end
  );
}

function findCaptureError(
  checker: ts.TypeChecker,
  worklet: FunctionNode,
  identifier: ts.Identifier,
): string | null {
  const symbol = checker.getSymbolAtLocation(identifier);
  const declaration = symbol?.declarations?.[0];
  const isProperty =
    ts.isPropertyAccessExpression(identifier.parent) &&
    identifier.parent.name === identifier;
  const isType = ts.findAncestor(identifier, ts.isTypeNode) !== undefined;
  if (
    !symbol ||
    !declaration ||
    isProperty ||
    isType ||
    isInside(declaration, worklet)
  ) {
    return null;
  }
  if (
    worklet.parameters.some(
      ({ initializer }) => initializer && isInside(identifier, initializer),
    )
  ) {
    return 'is captured by a default parameter';
  }
  if (isDeclaredLater(declaration, worklet)) {
    return 'is declared after the worklet that captures it';
  }
  const target = ts.isImportSpecifier(declaration)
    ? checker.getAliasedSymbol(symbol).valueDeclaration
    : declaration;
  const isUnavailable =
    isImportedFromPlainLibrary(declaration) ||
    (target !== undefined && isPlainFunction(target));
  return isUnavailable && !isArgumentOf(identifier, ['scheduleOnRN'])
    ? 'is not a worklet'
    : null;
}

/** Returns one message per error. It follows imports within `filePaths`, but not functions passed as values. */
export function findWorkletErrors(filePaths: string[]): string[] {
  const program = ts.createProgram(filePaths, {
    jsx: ts.JsxEmit.Preserve,
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    noLib: true,
    noResolve: true,
    types: [],
  });
  const checker = program.getTypeChecker();
  const worklets = program
    .getSourceFiles()
    .filter(({ text }) => /worklet|reanimated/.test(text))
    .flatMap(listDescendants)
    .filter(isWorklet);
  return worklets.flatMap(worklet =>
    listDescendants(worklet)
      .filter(ts.isIdentifier)
      .flatMap(identifier => {
        const error = findCaptureError(checker, worklet, identifier);
        return error
          ? [`${worklet.getSourceFile().fileName}: ${identifier.text} ${error}`]
          : [];
      }),
  );
}
