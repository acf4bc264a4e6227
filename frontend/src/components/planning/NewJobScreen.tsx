import {
  isProblem,
  LIMITS,
  titleSchema,
  type Page as ApiPage,
  type BacklogDefect,
  type OutputOf,
} from '@road-inspect/domain';
import { Redirect, router, useLocalSearchParams, type Href } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { showToast } from '@/src/context/overlays';
import { useJobBacklog } from '@/src/hooks/planning/use-backlog';
import { useLastingSave } from '@/src/hooks/use-lasting-save';
import { usePlannedOrders, type OrderPlan } from '@/src/hooks/planning/use-planned-orders';
import { useForm } from '@/src/hooks/use-form';
import { useAccount } from '@/src/hooks/use-session';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { newId } from '@/src/services/new-id';
import { radii, space } from '@/src/theme';
import {
  Button,
  Capitals,
  Card,
  Column,
  EmptyNotice,
  ErrorNotice,
  ListPage,
  Notice,
  TextField,
  WaitingPage,
  type ListQuery,
} from '../ui';
import { BacklogDefectRow } from './BacklogDefectRow';
import { OrderPlanFields } from './OrderPlanFields';

const namedSchema = z.object({ name: titleSchema });

interface NewJobFormProps {
  streetId: string;
  backlog: ApiPage<BacklogDefect>;
  query: ListQuery;
}

function NewJobForm({ streetId, backlog, query }: NewJobFormProps): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useAccount().user;
  // Held still, so that what is issued is what was shown. The server leaves out any that is taken meanwhile.
  const [{ items: defects, nextCursor }] = useState(backlog);
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const street = defects[0]?.roadName ?? t('common.unnamedRoad');
  const form = useForm<OrderPlan & { name: string }, { name: string }>(
    {
      name: t('jobs.new.proposedName', { street }).slice(0, LIMITS.titleLength),
      teamId,
      assigneeId: null,
      dueDate: null,
    },
    { schema: namedSchema, messages: { name: t('jobs.new.nameRequired') } },
  );
  const chosen = useMemo(
    () => defects.filter(({ id }) => !leftOut.includes(id)),
    [defects, leftOut],
  );
  const orders = usePlannedOrders(chosen, form.values);
  const [id] = useState(newId);
  const create = useOrderChange('createJob');
  const hrefOf = ({ job, results }: OutputOf<'createJob'>): Href =>
    `/jobs/${job.id}?asked=${results.length}`;
  const send = useLastingSave(create, {
    onSaved: (reply) => router.replace(hrefOf(reply)),
    onSavedElsewhere: (reply) =>
      showToast({
        tone: 'live',
        message: t('jobs.issued', { count: reply.job.orderCount }),
        action: { label: t('jobs.open'), onPress: () => router.push(hrefOf(reply)) },
      }),
  });
  const wholeStreet = {
    label: t('jobs.new.wholeStreet'),
    onPress: () => router.replace(`/work-orders/new?streetId=${streetId}`),
  };
  const hasDefects = defects.length > 0;
  // The job was issued, its reply was lost, and the form has changed since.
  if (isProblem(create.error, 'id_conflict')) return <Redirect href={`/jobs/${id}`} />;

  return (
    <ListPage
      testID="job-new"
      heading={{ title: t('jobs.new.title'), subtitle: t('jobs.new.subtitle') }}
      query={query}
      items={defects}
      keyOf={(defect) => defect.id}
      controls={
        hasDefects && (
          <Column gap={space.md}>
            {nextCursor !== null && (
              <Notice tone="warning" message={t('jobs.new.capped', { most: LIMITS.jobOrders })} />
            )}
            <TextField
              {...form.text('name')}
              label={t('jobs.new.name')}
              maxLength={LIMITS.titleLength}
              testID="job-name"
            />
            <OrderPlanFields plan={form.values} onChange={form.set} />
            <Button kind="bare" tone="action" {...wholeStreet} testID="job-whole-street" />
            <Capitals role="heading" aria-level={2}>
              {t('planning.defects', { count: defects.length })}
            </Capitals>
          </Column>
        )
      }
      renderItem={(defect) => (
        <Card padding="none" style={styles.row}>
          <BacklogDefectRow
            defect={defect}
            isOn={!leftOut.includes(defect.id)}
            onChange={(isOn) =>
              setLeftOut(
                isOn ? leftOut.filter((other) => other !== defect.id) : [...leftOut, defect.id],
              )
            }
          />
        </Card>
      )}
      empty={
        <EmptyNotice
          icon="check-circle"
          tone="live"
          title={t('planning.empty')}
          hint={t('planning.emptyHint')}
          action={wholeStreet}
          testID="planning-empty"
        />
      }
      footer={
        hasDefects && (
          <>
            <ErrorNotice error={create.error} />
            <Button
              icon="send"
              label={t('jobs.new.issue', { count: orders.length })}
              status={create.status}
              disabled={orders.length === 0 || create.isSuccess}
              onPress={() => form.submit(({ name }) => send({ id, name, orders }))}
              testID="job-issue"
            />
          </>
        )
      }
    />
  );
}

function FromStreet({ streetId }: { streetId: string }): ReactNode {
  const query = useJobBacklog(streetId);
  return query.data ? (
    <NewJobForm streetId={streetId} backlog={query.data} query={query} />
  ) : (
    <WaitingPage query={query} />
  );
}

/** A job starts from a street, so a link that names none goes to the backlog. */
export function NewJobScreen(): ReactNode {
  const { streetId } = useLocalSearchParams<{ streetId?: string }>();
  return streetId ? (
    <FromStreet key={streetId} streetId={streetId} />
  ) : (
    <Redirect href="/planning" />
  );
}

const styles = StyleSheet.create({ row: { borderRadius: radii.md } });
