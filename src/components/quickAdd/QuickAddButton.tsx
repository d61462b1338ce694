import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import type {EventView} from '../../types/eventView';
import {Button} from '../Button';
import type {ButtonProps} from '../Button';
import {QuickAddSheet} from './QuickAddSheet';

interface QuickAddButtonProps extends Pick<
  ButtonProps,
  'variant' | 'layout' | 'flex' | 'style'
> {
  view: EventView;
  initialListId?: string;
}

export function QuickAddButton({
  view,
  initialListId,
  ...buttonProps
}: QuickAddButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        label="Quick add"
        icon={UserPlus}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <QuickAddSheet
          view={view}
          initialListId={initialListId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
