import * as memberScreens from './member/Navigator';

const WithMemberScreens = ({ children }) => children(memberScreens);

export default WithMemberScreens;
