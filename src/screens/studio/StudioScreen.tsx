import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { useRuntime } from '../../hooks/useRuntime';
import { sectionTitles } from '../../localization/common';
import { StudioDialog } from './dialogs/StudioDialog';
import { StudioEditor } from './StudioEditor';
import { StudioHeader } from './StudioHeader';
import { useStudioActions } from './useStudioActions';
import { useStudioRoute } from './useStudioRoute';

export function StudioScreen(): ReactElement {
  const draft = useStore(useRuntime().studio.store, state => state.draft);
  const actions = useStudioActions();
  useStudioRoute(actions.requestDesign);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID="studio-screen"
      style={styles.screen}
    >
      {draft ? (
        <>
          <StudioHeader
            draft={draft}
            onSave={() => actions.saveDesign(draft)}
          />
          <StudioEditor
            design={draft.history.present}
            onOpenMenu={() => actions.setDialog({ kind: 'menu' })}
            onNext={() => actions.requestNextDesign(draft)}
          />
          <StudioDialog draft={draft} actions={actions} />
        </>
      ) : (
        <ScreenHeader title={sectionTitles.studio} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
