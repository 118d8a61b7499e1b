import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@store-staff/core/dates';
import { msg, t, translated } from '@store-staff/core/language';
import { useState } from 'react';
import { View } from 'react-native';
import Chip from '@/components/atoms/Chip/Chip';
import Icon from '@/components/atoms/Icon/Icon';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import Touchable from '@/components/atoms/Touchable/Touchable';
import DatePicker from '@/components/molecules/DatePicker/DatePicker';
import Notice from '@/components/molecules/Notice/Notice';
import { useLayout } from '@/hooks/scaling';
import { styles } from './styles';
import { periodLabels } from './wording';

const END_LABELS = translated({ from: msg('First day'), to: msg('Last day') });
const NO_PERIOD = { period: undefined, from: undefined, to: undefined };

/** Keeps the choice in the screen's params, so that a reload and a link keep it too. */
const PeriodFilter = ({ period }) => {
  const navigation = useNavigation();
  const [endToPick, setEndToPick] = useState(null);
  const isWide = useLayout().columns > 1;
  const { from, to, today, problem } = period;
  const choose = (params) => navigation.setParams({ ...NO_PERIOD, ...params });

  return (
    <View role="group" aria-label={t('Period')} style={styles.filter}>
      <Row wrap>
        {Object.entries(periodLabels).map(([name, label]) => (
          <Chip
            key={name}
            label={label}
            selected={name === period.name}
            onPress={() => choose({ period: name })}
            style={!isWide && styles.chip}
          />
        ))}
      </Row>
      <Row wrap>
        {Object.entries(END_LABELS).map(([end, label]) => (
          <Touchable key={end} onPress={() => setEndToPick(end)} style={styles.end}>
            <Icon name="calendar-outline" tone="action" size={18} />
            <View>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text variant="strong">{formatDate(period[end], 'withYear')}</Text>
            </View>
          </Touchable>
        ))}
      </Row>
      {problem ? <Notice tone="bad" title={problem} /> : null}
      {endToPick && (
        <DatePicker
          title={END_LABELS[endToPick]}
          value={period[endToPick]}
          max={today}
          onPick={(date) => choose({ from, to, [endToPick]: date })}
          onClose={() => setEndToPick(null)}
        />
      )}
    </View>
  );
};

export default PeriodFilter;
