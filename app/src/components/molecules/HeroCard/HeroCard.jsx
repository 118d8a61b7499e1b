import Gradient from '../../atoms/Gradient/Gradient';
import { styles } from './styles';

const HeroCard = ({ style, ...props }) => <Gradient style={[styles.hero, style]} {...props} />;

export default HeroCard;
