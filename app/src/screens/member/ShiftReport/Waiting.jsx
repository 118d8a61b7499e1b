import QueryState from '@/components/molecules/QueryState/QueryState';

/** The spinner or the failure of a query whose cached data will not do. */
const Waiting = ({ query, isAsking }) => <QueryState query={isAsking ? {} : { ...query, data: undefined }} />;

export default Waiting;
