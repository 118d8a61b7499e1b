import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import Screen from '@/components/molecules/Screen/Screen';
import DraftNotices from '@/features/drafts/DraftNotices';
import { conflictsOf, isClosed } from '@/features/drafts/logic/draft';
import { fieldOrder, fieldsToFix, machinesOnForm } from '@/features/drafts/logic/shiftForm';
import NextBar from '@/features/drafts/NextBar';
import { useDraftState, useIsReadOnly } from '@/features/drafts/useDraft';
import { useFieldChain } from '@/features/drafts/useFieldChain';
import Actions from './Actions';
import Machines from './Machines';
import MyFigures from './MyFigures';
import NoteField from './NoteField';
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

// Nothing here follows a figure: each part subscribes to its own, so a keystroke redraws little.
const Form = ({ header, draft, query, storeMachines, refusedActions, onChooseDate }) => {
  const report = query.data;
  const machines = useDraftState(draft, (state) => machinesOnForm(state.draft, storeMachines));
  const chain = useFieldChain(useMemo(() => fieldOrder(machines), [machines]));
  const isReadOnly = useIsReadOnly(draft);
  const [wasSubmitTried, setSubmitTried] = useState(false);
  const [isReviewing, setReviewing] = useState(false);
  const form = { draft, chain, machines };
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
    const [firstToFix] = fieldsToFix(current, machines);
    setSubmitTried(true);
    if (firstToFix) return chain.focus(firstToFix);
    chain.stopTyping();
    if (conflictsOf(current).length > 0) return chain.scrollToTop();
    // What is reviewed should hold the cashouts paid up to now.
    query.refetch();
    return setReviewing(true);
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
        <MyFigures {...form} bonusCashoutsCents={report?.cashouts.byType.bonus} showsMissing={showsMissing} />
        <Machines {...form} showsMissing={showsMissing} />
        <NoteField draft={draft} chain={chain} />
      </Screen>
      {isReviewing && <SubmitDialog {...form} report={report} onClose={() => setReviewing(false)} />}
    </>
  );
};

export default Form;
