import type { ReactElement } from 'react';
import { Divider } from '../../components/controls/Divider';
import { SliderRow } from '../../components/controls/SliderRow';
import { ToggleRow } from '../../components/controls/ToggleRow';
import { useRuntime } from '../../hooks/useRuntime';
import { formatPercent } from '../../localization/format';
import { settingsStrings } from '../../localization/settings';
import { SettingsSection } from './SettingsSection';
import { useSettings } from './useSettings';

const PERCENT_SLIDER = {
  min: 0,
  max: 100,
  step: 5,
  formatValue: (percent: number): string =>
    percent === 0 ? settingsStrings.off : formatPercent(percent),
};

export function SoundSection(): ReactElement {
  const { audioEngine, library, services } = useRuntime();
  const [settings, updateSettings] = useSettings();

  function previewSound(): void {
    audioEngine.previewBank(library.getCurrentDesign().switchBankId);
  }

  function changeVibration(masterVibration: number): void {
    updateSettings({ masterVibration });
    services.haptics.playPulse(masterVibration);
  }

  function changeReleaseSound(releaseSound: boolean): void {
    updateSettings({ releaseSound });
    previewSound();
  }

  return (
    <SettingsSection title={settingsStrings.soundAndTouch}>
      <SliderRow
        {...PERCENT_SLIDER}
        icon="volume-high"
        accent="blue"
        title={settingsStrings.volume}
        value={settings.volume}
        onChange={volume => updateSettings({ volume })}
        onChangeEnd={previewSound}
        testID="settings-volume-slider"
      />
      <Divider />
      <SliderRow
        {...PERCENT_SLIDER}
        icon="vibrate"
        accent="amber"
        title={settingsStrings.masterVibration}
        description={settingsStrings.masterVibrationDescription}
        value={settings.masterVibration}
        onChange={changeVibration}
        testID="settings-vibration-slider"
      />
      <Divider />
      <ToggleRow
        icon="arrow-expand-up"
        accent="cyan"
        title={settingsStrings.releaseSound}
        description={settingsStrings.releaseSoundDescription}
        isOn={settings.releaseSound}
        onChange={changeReleaseSound}
        testID="settings-release-sound-toggle"
      />
    </SettingsSection>
  );
}
