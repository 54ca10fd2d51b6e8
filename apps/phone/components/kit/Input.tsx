import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { layout } from '@/theme/layout';
import { palette } from '@/theme/palette';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'label' | 'left' | 'right' | 'mode' | 'ref'> {
  icon?: IconName;
  /** A unit or a button at the right end, 48 px wide. */
  trailing?: ReactNode;
  ref?: Ref<NativeInput>;
}

/** Paper's text input in our shape. Forms use it through the fields in `form/`. */
export function Input({ icon, trailing, multiline, ...rest }: InputProps) {
  return (
    <View>
      <TextInput
        mode="outlined"
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        multiline={multiline}
        outlineStyle={styles.outline}
        style={multiline ? styles.lines : styles.line}
        contentStyle={[
          { paddingLeft: icon ? 44 : 16, paddingRight: trailing ? 48 : 16 },
          multiline && styles.linesContent,
        ]}
        {...rest}
      />
      {icon && (
        <View className="pointer-events-none absolute left-4 h-[50px] justify-center">
          <Icon name={icon} size={18} />
        </View>
      )}
      {trailing ? (
        <View className="absolute right-0 h-[50px] w-12 items-center justify-center">{trailing}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: layout.fieldRadius },
  line: { backgroundColor: palette.sheet, height: 50 },
  lines: { backgroundColor: palette.sheet },
  linesContent: { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
});
