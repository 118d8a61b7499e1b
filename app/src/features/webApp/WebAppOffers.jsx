/** The phone app is installed and updated by its store. */
const WebAppOffers = () => null;

export default WebAppOffers;
