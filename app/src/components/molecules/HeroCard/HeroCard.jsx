import Gradient from '@/components/atoms/Gradient/Gradient';
import { styles } from './styles';

const HeroCard = ({ style, ...props }) => <Gradient style={[styles.hero, style]} {...props} />;

export default HeroCard;
