import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const styles = StyleSheet.create({ root: { flex: 1 } });

const App = () => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <StatusBar style="light" />
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
