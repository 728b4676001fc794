import { colord } from 'colord';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/controls/AppText';
import { PlayableKeyboard } from '../../components/keyboard/PlayableKeyboard';
import { getSoundBank } from '../../data/soundBanks';
import type { BankId } from '../../domain/soundBank';
import { useSetting } from '../../hooks/useSetting';
import { labStrings } from '../../localization/lab';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { createLabDesign, getSwitchCap } from './labDesign';
import { WaveformChart } from './WaveformChart';

interface SwitchTesterProps {
  bankId: BankId;
  /** Shown above the waveforms. */
  title?: string;
  testArea: string;
}

/** HSL lightness, in percent, below which a cap's colour is lost on the dark chart. */
const MIN_WAVEFORM_LIGHTNESS = 66;

function getWaveformColor(capColor: string): string {
  const hsl = colord(capColor).toHsl();
  return colord({ ...hsl, l: Math.max(hsl.l, MIN_WAVEFORM_LIGHTNESS) }).toHex();
}

function flashHighlight(highlight: SharedValue<number>): void {
  highlight.set(
    withSequence(
      withTiming(1, { duration: 16 }),
      withTiming(0, { duration: 320 }),
    ),
  );
}

/** A playable key above the waveforms of its press and release. Testers share a row equally. */
export function SwitchTester({
  bankId,
  title,
  testArea,
}: SwitchTesterProps): ReactElement {
  const styles = useStyles();
  const hasReleaseSound = useSetting('releaseSound');
  const pressHighlight = useSharedValue(0);
  const releaseHighlight = useSharedValue(0);
  const bank = getSoundBank(bankId);
  const cap = getSwitchCap(bankId);
  const color = getWaveformColor(cap.color);
  return (
    <View style={styles.tester}>
      <PlayableKeyboard
        design={{ ...createLabDesign(cap), switchBankId: bankId }}
        testArea={testArea}
        countsTaps={false}
        formatKeyLabel={() => labStrings.formatKeyLabel(bank.switchName)}
        onKeyPress={() => flashHighlight(pressHighlight)}
        onKeyRelease={() => flashHighlight(releaseHighlight)}
        style={styles.keyboard}
      />
      <View style={styles.charts}>
        {title ? (
          <AppText
            variant="smallLabel"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </AppText>
        ) : null}
        <WaveformChart
          label={labStrings.directions.press}
          waveform={bank.pressWaveform}
          color={color}
          highlight={pressHighlight}
        />
        {hasReleaseSound && (
          <WaveformChart
            label={labStrings.directions.release}
            waveform={bank.releaseWaveform}
            color={color}
            highlight={releaseHighlight}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tester: { flex: 1, gap: spacing.sm },
  keyboard: { flexGrow: 3, minHeight: 80, marginHorizontal: '4%' },
  title: { marginBottom: spacing.xs },
  charts: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
}));
