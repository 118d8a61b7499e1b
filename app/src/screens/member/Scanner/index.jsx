import { t } from '@store-staff/core/language';
import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCamera } from '@/device/useCamera';
import PayDialog from '@/features/payout/PayDialog';
import { useCounter } from '@/features/payout/useCounter';
import AimSheet from './AimSheet';
import Camera from './Camera';
import CodeSheet from './CodeSheet';
import IssuedSheet from './IssuedSheet';
import NoCamera from './NoCamera';
import OutcomeSheet from './OutcomeSheet';
import { CrampedContext } from './Sheet';
import { styles } from './styles';
import TopBar from './TopBar';
import { useRedemption } from './useRedemption';
import Viewfinder from './Viewfinder';

const CRAMPED_BELOW_DP = 440;

const Scanner = () => {
  const insets = useSafeAreaInsets();
  const camera = useCamera();
  const counter = useCounter();
  const redemption = useRedemption();
  const [isTorchOn, setTorchOn] = useState(false);
  const [isCramped, setCramped] = useState(false);
  const [aimY, setAimY] = useState(Infinity);
  // Null, or `{ start }` while the user has asked to type a code.
  const [typing, setTyping] = useState(null);
  const { scan } = redemption;
  const isReady = camera.status === 'ready';

  const startTyping = () => setTyping({ start: '' });
  const enter = (text) => {
    setTyping(null);
    counter.enterCode(text);
  };

  const renderSheet = () => {
    const nextLabel = isReady ? t('Scan next') : t('Next code');
    if (typing)
      return (
        <CodeSheet key="requested" start={typing.start} onEnter={enter} onCancel={() => setTyping(null)} />
      );
    if (scan?.voucher)
      return <IssuedSheet scan={scan} customer={redemption.customer} nextLabel={nextLabel} />;
    if (scan) {
      return (
        <OutcomeSheet scan={scan} nextLabel={nextLabel} onEdit={() => setTyping({ start: scan.text })} />
      );
    }
    if (isReady || camera.status === 'checking')
      return <AimSheet customer={redemption.customer} onType={startTyping} />;
    return <CodeSheet onEnter={enter} />;
  };

  const renderStage = () => {
    if (isReady)
      return (
        <Viewfinder
          onAim={setAimY}
          status={typing ? undefined : scan?.status}
          seesAnother={redemption.seesAnother}
        />
      );
    return scan || typing || isCramped ? <View style={styles.stage} /> : <NoCamera camera={camera} />;
  };

  return (
    <View style={styles.screen}>
      {camera.isOn && (
        <Camera
          aimY={aimY}
          isTorchOn={isTorchOn}
          onRead={(text) => !typing && redemption.read(text)}
          onFailure={camera.reportFailure}
        />
      )}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <View
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) => setCramped(layout.height < CRAMPED_BELOW_DP)}
        >
          <TopBar
            hasTorch={isReady}
            isTorchOn={isTorchOn}
            onTorch={() => setTorchOn(!isTorchOn)}
            onType={startTyping}
          />
          {renderStage()}
          <CrampedContext value={isCramped}>{renderSheet()}</CrampedContext>
        </View>
      </KeyboardAvoidingView>
      <PayDialog place="scanner" />
    </View>
  );
};

export default Scanner;
