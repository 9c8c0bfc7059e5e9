import type { Person } from '@paraph/domain/schemas/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '../../../components/ActionFooter';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { PersonInputs } from '../../../components/drafts/PersonInputs';
import { FormBody } from '../../../components/FormBody';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { RowText } from '../../../components/RowText';
import { Text } from '../../../components/Text';
import { useUser } from '../../../hooks/useUser';
import { useZodForm } from '../../../hooks/useZodForm';
import { startDraft } from '../../../reducers/drafts/draftEdits';
import { copyContent } from '../../../reducers/drafts/newDrafts';
import type { LocalDraft } from '../../../reducers/drafts/types';
import { useAppDispatch } from '../../../reducers/hooks';
import { overTabs } from '../../../utils/overTabs';
import { fillRoles, keyOf, nobodyFor, peopleSchema } from '../people';

export function PeopleForm({ template }: { template: LocalDraft }): ReactNode {
  const { t } = useTranslation(['templates', 'drafts']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const user = useUser();
  const [draftId, setDraftId] = useState<string | null>(null);
  const roles = template.recipients;

  const form = useZodForm({
    schema: peopleSchema(roles),
    initialValues: nobodyFor(roles),
    onSubmit: people => {
      const content = {
        ...copyContent(template),
        templateId: template.id,
        recipients: fillRoles(roles, people),
      };
      setDraftId(dispatch(startDraft('document', content)));
    },
  });
  const takenEmails = fillRoles(roles, form.values).map(({ email }) => email);

  // After the render in which the guard below has stood down.
  useEffect(() => {
    if (draftId) {
      navigation.dispatch(
        overTabs(
          { name: 'Recipients', params: { draftId } },
          { name: 'Review', params: { draftId } },
        ),
      );
    }
  }, [draftId, navigation]);

  function assign(index: number, { name, email }: Person): void {
    form.setValues({
      [keyOf('name', index)]: name,
      [keyOf('email', index)]: email,
    });
  }

  return (
    <>
      <FormBody className='gap-3 p-4'>
        <Text role='heading' size={20} weight='bold' className='px-1'>
          {t('intro')}
        </Text>
        {roles.map(({ name, role, colourIndex }, index) => (
          <Card key={index} className='gap-3'>
            <View className='flex-row items-center gap-3'>
              <Avatar name={name} colourIndex={colourIndex} />
              <RowText title={name} subtitle={t(`drafts:role.${role}`)} />
              {!takenEmails.includes(user.email) && (
                <Chip label={t('me')} onPress={() => assign(index, user)} />
              )}
            </View>
            <PersonInputs
              role={name}
              name={form.field(keyOf('name', index))}
              email={form.field(keyOf('email', index))}
              takenEmails={takenEmails}
              onPick={person => assign(index, person)}
            />
          </Card>
        ))}
      </FormBody>
      <ActionFooter>
        <Button label={t('drafts:next')} onPress={form.submit} />
      </ActionFooter>
      <LeaveGuard hasEdits={form.isDirty && !draftId} />
    </>
  );
}
