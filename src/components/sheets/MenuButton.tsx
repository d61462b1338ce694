import type {LucideIcon} from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {IconAvatar} from '../Avatar';
import {IconButton} from '../IconButton';
import type {IconButtonProps} from '../IconButton';
import {ListRow} from '../ListRow';
import {Sheet} from './Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface MenuButtonProps extends Pick<IconButtonProps, 'variant'> {
  title: string;
  actions: readonly MenuAction[];
}

/** A "More" button that opens a sheet of actions. Without actions it renders nothing. */
export function MenuButton({title, actions, variant}: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const visibleActions = actions.filter(action => !action.isHidden);
  if (visibleActions.length === 0) {
    return null;
  }

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        variant={variant}
        onPress={openMenu}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View>
            {visibleActions.map(({label, icon, onPress, isDestructive}) => (
              <ListRow
                key={label}
                title={label}
                titleColor={isDestructive ? 'error' : 'text'}
                leading={
                  <IconAvatar
                    icon={icon}
                    tone={isDestructive ? 'error' : 'neutral'}
                  />
                }
                hasChevron={false}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
