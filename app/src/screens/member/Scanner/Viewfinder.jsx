import { t } from '@store-staff/core/language';
import { useState } from 'react';
import { View } from 'react-native';
import Notice from '@/components/molecules/Notice/Notice';
import { frames, squareOf, styles } from './styles';

const SIDE_DP = { min: 96, max: 240 };
const SHARE_OF_ROOM = 0.8;

/** Takes the room that the sheet leaves, and goes when that is too little to aim with. */
const Viewfinder = ({ status = 'checking', seesAnother, onAim }) => {
  const [room, setRoom] = useState(0);
  const side = Math.min(SIDE_DP.max, Math.round(room * SHARE_OF_ROOM));
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => {
        setRoom(Math.min(layout.width, layout.height));
        onAim(layout.y + layout.height / 2);
      }}
    >
      {side >= SIDE_DP.min && <View style={[styles.viewfinder, frames[status], squareOf(side)]} />}
      {seesAnother && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          title={t('A different voucher is in view')}
          message={t('Tap Scan next to read it instead.')}
          style={styles.another}
        />
      )}
    </View>
  );
};

export default Viewfinder;
