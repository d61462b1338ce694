import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {IconAvatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {CheckboxMark} from '../../components/CheckboxMark';
import {Field} from '../../components/forms/Field';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {Touchable} from '../../components/Touchable';
import {ROLE_LABELS} from '../../constants/labels';
import {ASSIGNABLE_ROLES} from '../../domain/team';
import type {AssignableRole} from '../../domain/team';
import type {EventDetails} from '../../types/entities';
import type {MemberForm} from './useMemberForm';

const ROLE_OPTIONS = {
  manager: {icon: ClipboardList, detail: 'Runs lists, guests and stats'},
  door: {icon: ScanLine, detail: 'Scans, checks in, quick adds'},
  promoter: {icon: Megaphone, detail: 'Fills their own lists only'},
};

interface ControlProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function RoleFields({
  details,
  form,
}: {
  details: EventDetails;
  form: MemberForm;
}) {
  return (
    <>
      <RoleField {...form.getFieldProps('role')} />
      {form.values.role === 'promoter' && (
        <AssignedListsField
          details={details}
          {...form.getFieldProps('list_ids')}
        />
      )}
    </>
  );
}

function RoleField({value, onChange}: ControlProps<AssignableRole>) {
  return (
    <Field label="Role">
      <RowGroup>
        {ASSIGNABLE_ROLES.map(role => (
          <OptionRow
            key={role}
            option={{
              value: role,
              label: ROLE_LABELS[role],
              detail: ROLE_OPTIONS[role].detail,
              leading: (
                <IconAvatar
                  icon={ROLE_OPTIONS[role].icon}
                  tone={role === value ? 'primary' : 'neutral'}
                />
              ),
            }}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

function AssignedListsField({
  details,
  value: listIds,
  onChange,
}: ControlProps<string[]> & {details: EventDetails}) {
  const navigation = useNavigation();
  return (
    <Field label="Their lists">
      <RowGroup>
        {details.lists.map(({id, name}) => {
          const isAssigned = listIds.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isAssigned}
              onPress={() =>
                onChange(
                  isAssigned
                    ? listIds.filter(listId => listId !== id)
                    : [...listIds, id],
                )
              }>
              <ListRow
                title={name}
                leading={<CheckboxMark isChecked={isAssigned} />}
              />
            </Touchable>
          );
        })}
        <ListRow
          title="New list"
          titleColor="primaryText"
          leading={<Icon icon={Plus} color="primaryText" size={24} />}
          hasChevron={false}
          onPress={() =>
            navigation.navigate('ListForm', {eventId: details.event.id})
          }
        />
      </RowGroup>
    </Field>
  );
}
