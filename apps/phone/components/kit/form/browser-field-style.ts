import { layout } from '@/theme/layout';
import { palette } from '@/theme/palette';

/** Makes one of the browser's own controls look like our fields. */
export const browserFieldStyle = ({ invalid, disabled }: { invalid?: boolean; disabled?: boolean }) =>
  ({
    width: '100%',
    minWidth: 0,
    height: 50,
    paddingLeft: 16,
    paddingRight: 12,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: invalid ? palette.dangerInk : palette.line,
    borderRadius: layout.fieldRadius,
    backgroundColor: palette.sheet,
    color: disabled ? palette.muted : palette.ink,
    fontSize: 16,
    textOverflow: 'ellipsis',
  }) as const;
