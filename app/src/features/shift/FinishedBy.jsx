import Notice from '@/components/molecules/Notice/Notice';

const FinishedBy = ({ report: { finishedByName, staffName } }) =>
  finishedByName ? (
    <Notice
      icon="people-outline"
      title={`Finished by ${finishedByName}`}
      message={`${staffName} was no longer active, and did not submit these figures.`}
    />
  ) : null;

export default FinishedBy;
