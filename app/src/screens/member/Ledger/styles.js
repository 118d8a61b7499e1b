import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ alone: { borderTopWidth: 0, paddingTop: 0 } });
