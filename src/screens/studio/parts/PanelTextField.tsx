import {
  type ComponentProps,
  type ReactElement,
  useContext,
  useRef,
} from 'react';
import { View } from 'react-native';
import { TextField } from '../../../components/controls/TextField';
import { useRuntime } from '../../../hooks/useRuntime';
import { FocusedFieldContext } from './PanelScroll';

interface PanelTextFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'onFocus' | 'onBlur'
> {
  onBlur?: () => void;
}

/** Must be a direct child of `PanelScroll`, which keeps it visible. Losing focus ends the undo step. */
export function PanelTextField({
  onBlur,
  ...fieldProps
}: PanelTextFieldProps): ReactElement {
  const { studio } = useRuntime();
  const setFieldOffset = useContext(FocusedFieldContext);
  const offsetRef = useRef(0);
  return (
    <View
      onLayout={event => {
        offsetRef.current = event.nativeEvent.layout.y;
      }}
    >
      <TextField
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
        {...fieldProps}
        onFocus={() => setFieldOffset(offsetRef.current)}
        onBlur={() => {
          setFieldOffset(null);
          studio.closeEditGroup();
          onBlur?.();
        }}
      />
    </View>
  );
}
