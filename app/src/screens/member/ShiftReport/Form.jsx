import { useFocusEffect } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { useCallback, useEffect, useMemo, useState } from 'react';
import Screen from '@/components/molecules/Screen/Screen';
import { useSettings } from '@/data/settings';
import DraftNotices from '@/features/drafts/DraftNotices';
import { conflictsOf, isClosed } from '@/features/drafts/logic/draft';
import { fieldOrder, fieldsToFix, isStop, machinesOnForm } from '@/features/drafts/logic/shiftForm';
import NextBar from '@/features/drafts/NextBar';
import NoteField from '@/features/drafts/NoteField';
import { useDraftState, useIsReadOnly } from '@/features/drafts/useDraft';
import { useFieldChain } from '@/features/drafts/useFieldChain';
import MeterJumps from '@/features/shift/MeterJumps';
import Actions from './Actions';
import Drawer from './Drawer';
import MachineList from './MachineList';
import MyFigures from './MyFigures';
import Problems from './Problems';
import Progress from './Progress';
import ReportNotices from './ReportNotices';
import SubmitDialog from './SubmitDialog';
import Totals from './Totals';

/** Coming back from a cashout puts the cursor where it was. */
const useReturnToField = (draft, chain) =>
  useFocusEffect(
    useCallback(() => {
      // The screen is not laid out until the next frame, and a hidden field takes no focus.
      const frame = requestAnimationFrame(() => {
        const { current } = chain.store.getState();
        if (current && !isClosed(draft.getState().draft)) chain.focus(current);
      });
      return () => {
        cancelAnimationFrame(frame);
        chain.stopTyping();
      };
    }, [draft, chain]),
  );

const useSheet = (draft, report, storeMachines) => {
  const storeSettings = useSettings();
  const settings = report?.settings ?? storeSettings;
  const machines = useDraftState(draft, (state) =>
    machinesOnForm(state.draft, storeMachines, report?.submittedAt),
  );
  return useMemo(() => ({ machines, settings }), [machines, settings]);
};

// Nothing here follows a figure: each part subscribes to its own, so a keystroke redraws little.
const Form = ({ header, draft, query, storeMachines, refusedActions, onChooseDate }) => {
  const report = query.data;
  const sheet = useSheet(draft, report, storeMachines);
  const chain = useFieldChain(
    useMemo(() => fieldOrder(sheet), [sheet]),
    useCallback((name) => isStop(draft.getState().draft, sheet, name), [draft, sheet]),
  );
  const isReadOnly = useIsReadOnly(draft);
  const [wasSubmitTried, setSubmitTried] = useState(false);
  const [isReviewing, setReviewing] = useState(false);
  const form = { draft, chain, sheet };
  const showsMissing = wasSubmitTried && !isReadOnly;
  useReturnToField(draft, chain);

  // The reason why typing has stopped is at the top.
  useEffect(() => {
    if (!isReadOnly) return;
    chain.stopTyping();
    chain.scrollToTop();
  }, [isReadOnly, chain]);

  const trySubmit = () => {
    const current = draft.getState().draft;
    const [firstToFix] = fieldsToFix(current, sheet);
    setSubmitTried(true);
    if (firstToFix) return chain.focus(firstToFix);
    chain.stopTyping();
    if (conflictsOf(current).length > 0) return chain.scrollToTop();
    // What is reviewed should hold the cashouts paid up to now.
    query.refetch();
    return setReviewing(true);
  };

  const closeReview = (fieldToCorrect) => {
    setReviewing(false);
    // A closing dialog hands the focus back to its button first.
    if (fieldToCorrect) requestAnimationFrame(() => chain.focus(fieldToCorrect));
  };

  const footer = (
    <>
      {showsMissing && <Problems {...form} />}
      <Totals {...form} report={report} />
      {!isReadOnly && (
        <NextBar draft={draft} chain={chain} middle={<Progress {...form} />}>
          <Actions draft={draft} onSubmit={trySubmit} />
        </NextBar>
      )}
    </>
  );

  return (
    <>
      <Screen {...header} {...chain.screenProps} footer={footer}>
        <DraftNotices
          draft={draft}
          machines={storeMachines}
          refusedActions={refusedActions}
          holdsDialog={isReviewing}
        />
        <ReportNotices query={query} onChooseDate={onChooseDate} />
        <MeterJumps jumps={report?.jumps} report={report} />
        <MyFigures {...form} report={report} showsMissing={showsMissing} />
        <MachineList {...form} showsMissing={showsMissing} />
        {sheet.settings.countsDrawer && <Drawer {...form} report={report} showsMissing={showsMissing} />}
        <NoteField draft={draft} chain={chain} label={t('Note for the manager (optional)')} />
      </Screen>
      {isReviewing && <SubmitDialog {...form} report={report} onClose={closeReview} />}
    </>
  );
};

export default Form;
