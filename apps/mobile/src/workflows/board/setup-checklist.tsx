import type { SetupProgress } from '@brf/contract/workflows/home';
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/content/badge.tsx';
import { Icon } from '../../ui/content/icon.tsx';
import { Section } from '../../ui/content/section.tsx';
import { ProgressBar } from '../../ui/feedback/progress-bar.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

const steps = [
  { name: 'hasOrganisationNumber', screen: 'AssociationSettings' },
  { name: 'hasChosenModules', screen: 'Modules' },
  { name: 'hasApartments', screen: 'Apartments' },
  { name: 'hasNews', screen: 'NewNews' },
  { name: 'hasInvites', screen: 'Apartments' },
] as const;

export function isSetupComplete(progress: SetupProgress): boolean {
  // An association that keeps the default modules never completes that step.
  return steps.every(({ name }) => progress[name] || name === 'hasChosenModules');
}

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completedCount = steps.filter(({ name }) => progress[name]).length;
  if (isSetupComplete(progress)) {
    return null;
  }
  return (
    <Section title={t('board.setup.title')}>
      <ProgressBar
        label={t('board.setup.progress', { completedCount, stepCount: steps.length })}
        fraction={completedCount / steps.length}
      />
      <ListGroup>
        {steps.map(({ name, screen }) => (
          <ListRow
            key={name}
            leading={
              progress[name] ? <Icon icon={CircleCheck} colour="primary" /> : <Icon icon={Circle} />
            }
            title={t(`board.setup.${name}`)}
            trailing={progress[name] ? <Badge label={t('board.setup.done')} /> : undefined}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
