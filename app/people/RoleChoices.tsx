import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Touchable } from '@/components/Touchable';
import type { Role } from '@/domain/people/types';
import { useRoleOptions } from './useRoleOptions';

interface RoleChoicesProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleChoices({ value, onChange }: RoleChoicesProps): ReactElement {
  const options = useRoleOptions();
  return (
    <RowGroup>
      {options.map(({ value: role, label, description, icon }) => {
        const isSelected = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => onChange(role)}
          >
            <ListRow
              leading={<IconTile icon={icon} tone={isSelected ? 'primary' : 'neutral'} />}
              title={label}
              subtitle={description}
              action={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
