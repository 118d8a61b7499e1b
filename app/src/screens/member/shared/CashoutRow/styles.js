import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
