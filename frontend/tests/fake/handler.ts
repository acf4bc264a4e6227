import type {
  EndpointOutput,
  EndpointTable,
  ParsedEndpointInput,
  User,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';

/** Runs after the fake has enforced the endpoint's access rule and schemas. Ingest calls come as the engineer. */
export type FakeHandlers<Table extends EndpointTable> = {
  [Name in keyof Table]?: (
    backend: FakeBackend,
    user: User,
    input: ParsedEndpointInput<Table[Name]>,
  ) => EndpointOutput<Table[Name]>;
};
