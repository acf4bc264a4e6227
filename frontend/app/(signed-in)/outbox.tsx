export { OutboxScreen as default } from '@/src/components/outbox/OutboxScreen';
