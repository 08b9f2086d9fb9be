import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing } from './Drawing';

/** The strip of patchwork that edges the balance and a receipt. */
export function Hem(): ReactElement {
  return <Drawing name="hem" style={styles.hem} />;
}

const styles = StyleSheet.create({ hem: { width: '100%', height: 14 } });
