import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CoveredContext } from '@/context/CoveredContext';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { compactCode } from '@/models/searchText';
import { RADIUS, SIZE, SPACE } from '@/styles/layout';

import { nameDialog } from './nameDialog';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './types';

const MOST_WITHOUT_SEARCH = 12;
const KINDS = {
  single: { group: 'radiogroup', role: 'radio', on: 'check-circle', off: 'circle' },
  multiple: { group: 'group', role: 'checkbox', on: 'check-square', off: 'square' },
} as const;

/** The library ignores the system's bars, and on a tablet squeezes its list in below the box. */
function usePlacement({ fullHeight }: { fullHeight: boolean }): ViewStyle {
  const { top, bottom } = useSafeAreaInsets();
  const room = useSafeAreaFrame().height - top - bottom - 2 * SPACE.lg;
  return {
    position: 'absolute',
    bottom: bottom + SPACE.lg,
    minHeight: fullHeight ? room : 0,
    maxHeight: room,
  };
}

interface Props extends FieldProps {
  options: string[];
  chosen: string[];
  onOption(option: string): void;
}

/** The library's own box and rows have no roles or states, so it is given ours to draw. */
export function ChoiceDropdown({
  field,
  error,
  options,
  chosen,
  onOption,
  onChange,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const dropdown = useRef<IDropdownRef>(null);
  const [typed, setTyped] = useState('');
  const kind = KINDS[field.multiple ? 'multiple' : 'single'];
  const searchable = options.length > MOST_WITHOUT_SEARCH;
  // At full height, the matches of a search stay above the keyboard.
  const placement = usePlacement({ fullHeight: searchable });
  const wanted = compactCode(typed);
  const matching = wanted
    ? options.filter((option) => compactCode(option).includes(wanted))
    : options;

  const covered = use(CoveredContext);
  useEffect(() => {
    if (covered) dropdown.current?.close();
  }, [covered]);

  function open(): void {
    Keyboard.dismiss();
    dropdown.current?.open();
  }

  function choose(option: string): void {
    onOption(option);
    if (!field.multiple) dropdown.current?.close();
  }

  return (
    <Dropdown
      ref={dropdown}
      mode="modal"
      data={matching.map((option) => ({ option }))}
      labelField="option"
      valueField="option"
      // Names no field, so that the row inside is the only thing with a name.
      itemAccessibilityLabelField="none"
      closeModalWhenSelectedItem={false}
      onChange={({ option }) => choose(option)}
      onBlur={() => setTyped('')}
      autoScroll={false}
      inverted={false}
      activeColor={colors.clear}
      backgroundColor={colors.scrim}
      placeholderStyle={styles.hidden}
      selectedTextStyle={styles.hidden}
      containerStyle={[styles.panel, placement]}
      flatListProps={{
        role: kind.group,
        accessibilityLabel: field.label,
        contentContainerStyle: styles.list,
        ListEmptyComponent: (
          <Text color="secondary" style={styles.none}>
            No option matches.
          </Text>
        ),
      }}
      renderRightIcon={() => null}
      renderLeftIcon={() => (
        <View style={styles.grow}>
          <PickerBox
            chevron
            field={field}
            error={error}
            readOnly={false}
            text={chosen.join(', ')}
            placeholder={field.multiple ? 'Choose any' : 'Choose one'}
            onPress={open}
            onClear={() => onChange(undefined)}
          />
        </View>
      )}
      search
      renderInputSearch={() => (
        <View ref={(view) => nameDialog(view, field.label)} style={styles.top}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.grow}>
              {field.label}
            </Text>
            <Button
              compact
              variant={field.multiple ? 'primary' : 'soft'}
              label={field.multiple ? 'Done' : 'Cancel'}
              onPress={() => dropdown.current?.close()}
            />
          </View>
          {searchable && (
            <SearchField label="Search options" value={typed} onChangeText={setTyped} />
          )}
        </View>
      )}
      renderItem={({ option }) => {
        const on = chosen.includes(option);
        return (
          <Touchable
            role={kind.role}
            aria-label={option}
            aria-checked={on}
            onPress={() => choose(option)}
            style={[styles.option, on && styles.chosen]}
          >
            <Icon name={on ? kind.on : kind.off} size={22} color={on ? 'success' : 'secondary'} />
            <Text
              variant={on ? 'strong' : 'body'}
              color={on ? 'success' : 'text'}
              style={styles.grow}
            >
              {option}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  hidden: { display: 'none' },
  grow: { flex: 1 },
  panel: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: { gap: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingStart: SPACE.sm },
  list: { gap: SPACE.xxs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  none: { padding: SPACE.md },
  option: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.box,
  },
  chosen: { backgroundColor: colors.successTint },
}));
