import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

/** The indicator alone; CheckboxRow is the control. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View style={styles.container}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isChecked ? 'primary' : 'inputOutline'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: 40, alignItems: 'center' } });
