import { fireEvent, render, screen } from '@testing-library/react-native';
import { SceneBackground } from './SceneBackground';

function getBackground(sceneId) {
  return screen.getByTestId(`scene-${sceneId}-background`, {
    includeHiddenElements: true,
  });
}

function resizeBackground(sceneId, width, height) {
  return fireEvent(getBackground(sceneId), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function queryNativeProps(type) {
  return screen.container
    .queryAll(node => node.type === type)
    .map(node => node.props);
}

describe('SceneBackground', () => {
  it('shows the default scene for an unknown id', async () => {
    await render(<SceneBackground sceneId="removed_scene" />);
    expect(getBackground('daydream')).toHaveStyle({
      backgroundColor: '#C9D3FF',
    });
  });

  it('is hidden from screen readers', async () => {
    await render(<SceneBackground sceneId="rain" />);
    expect(screen.queryByTestId('scene-rain-background')).toBeNull();
  });

  it('ignores touches', async () => {
    await render(<SceneBackground sceneId="rain" />);
    expect(getBackground('rain')).toHaveStyle({ pointerEvents: 'none' });
  });

  it.each([
    [400, 800, 100, 200],
    [800, 400, 200, 100],
    [4000, 40, 300, 100],
  ])(
    'composes a %ix%i parent in a %ix%i frame',
    async (width, height, vbWidth, vbHeight) => {
      await render(<SceneBackground sceneId="rain" />);
      await resizeBackground('rain', width, height);
      expect(queryNativeProps('RNSVGSvgView')).toMatchObject([
        { vbWidth, vbHeight },
      ]);
    },
  );

  it('draws no artwork in an empty parent', async () => {
    await render(<SceneBackground sceneId="rain" />);
    await resizeBackground('rain', 0, 0);
    expect(queryNativeProps('RNSVGSvgView')).toEqual([]);
  });

  it('gives each instance its own gradient ids', async () => {
    await render(
      <>
        <SceneBackground sceneId="rain" />
        <SceneBackground sceneId="neon" />
      </>,
    );
    await resizeBackground('rain', 170, 140);
    await resizeBackground('neon', 170, 140);
    const ids = queryNativeProps('RNSVGLinearGradient').map(({ name }) => name);
    expect(ids.length).toBeGreaterThan(2);
    expect(new Set(ids).size).toBe(ids.length);
  });
});
