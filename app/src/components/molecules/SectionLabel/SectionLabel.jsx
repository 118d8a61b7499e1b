import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';

const SectionLabel = ({ title, right, style }) => (
  <Row between wrap style={style}>
    <Text role="heading" aria-level={2} variant="label" tone="title">
      {title}
    </Text>
    {typeof right === 'string' ? (
      <Text variant="caption" tone="muted" numeric>
        {right}
      </Text>
    ) : (
      right
    )}
  </Row>
);

export default SectionLabel;
