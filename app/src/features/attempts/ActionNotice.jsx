import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Notice from '@/components/molecules/Notice/Notice';
import { styles } from './styles';

/** A notice with any number of `actions`, each `{ label, onPress }`. */
const ActionNotice = ({ actions, ...notice }) => (
  <Notice {...notice}>
    {actions.length > 0 && (
      <Row wrap style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="link" {...action} />
        ))}
      </Row>
    )}
  </Notice>
);

export default ActionNotice;
