import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/controls/AppText';
import { Button } from '../../src/components/controls/Button';
import { Chip } from '../../src/components/controls/Chip';
import { Dialog } from '../../src/components/controls/Dialog';
import { type DateKey, toDateKey } from '../../src/domain/calendar';
import { spacing } from '../../src/styles/tokens';
import { createSampleData, type Seed, writeSeed } from '../seeds';
import type { DevEnvironment } from '../standIns';
import { SWITCH_OPTIONS, type SwitchName } from '../switches';

const DAY_MS = 24 * 60 * 60 * 1000;

interface DevPanelProps {
  environment: DevEnvironment;
  onRestart: () => void;
  onClose: () => void;
}

export function DevPanel({
  environment,
  onRestart,
  onClose,
}: DevPanelProps): ReactElement {
  const { switches, standIns } = environment;
  const values = useStore(switches);

  function loadSeed(createSeed: (today: DateKey) => Seed): void {
    writeSeed(
      standIns.storage,
      createSeed(toDateKey(standIns.clock.getDate())),
    );
    onRestart();
  }

  return (
    <Dialog title="Dev panel" onDismiss={onClose} testID="dev-panel">
      {Object.entries(SWITCH_OPTIONS).map(([name, options]) => (
        <View key={name} style={styles.group}>
          <AppText variant="smallLabel">{name}</AppText>
          <View role="radiogroup" aria-label={name} style={styles.options}>
            {options.map(option => (
              <Chip
                key={option}
                text={option}
                isOnCard
                isSelected={values[name as SwitchName] === option}
                onPress={() => switches.setState({ [name]: option })}
                testID={`dev-${name}-${option}`}
              />
            ))}
          </View>
        </View>
      ))}
      <Button
        variant="secondary"
        label="Load sample data"
        onPress={() => loadSeed(createSampleData)}
        testID="dev-sample-button"
      />
      <Button
        variant="secondary"
        label="Load 999 taps"
        onPress={() => loadSeed(date => ({ dailyTaps: [{ date, taps: 999 }] }))}
        testID="dev-taps-button"
      />
      <Button
        variant="secondary"
        label="Advance one day"
        onPress={() => standIns.clock.advanceTime(DAY_MS)}
      />
      <Button
        variant="secondary"
        label="Reset the date"
        onPress={() => standIns.clock.setDate(new Date())}
      />
      <Button
        variant="secondary"
        label="Send a push message"
        onPress={() => standIns.push.emitMessage({ body: 'Test push message' })}
      />
      <Button label="Close" onPress={onClose} testID="dev-close-button" />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
