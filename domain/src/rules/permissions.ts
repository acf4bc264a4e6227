export const ROLES = ['inspector', 'engineer', 'operations'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_ACTION = {
  view: ROLES,
  review_defect: ['inspector', 'engineer'],
  report_defect: ['inspector', 'engineer'],
  patrol: ['inspector', 'engineer'],
  inspect_asset: ['inspector', 'engineer'],
  edit_asset: ['inspector', 'engineer'],
  retire_asset: ['engineer'],
  update_defect: ['inspector', 'engineer'],
  reopen_defect: ['engineer'],
  restore_defect: ['engineer'],
  view_scan: ['engineer'],
  manage_work_order: ['engineer', 'operations'],
  add_milestone: ROLES,
  view_dashboard: ['engineer', 'operations'],
  use_reports: ['engineer', 'operations'],
  monitor_fleet: ['operations'],
} as const satisfies Record<string, readonly Role[]>;

export type Action = keyof typeof ROLES_BY_ACTION;

/** The role is a plain string because a role unknown to this version may do nothing. */
export function may(role: string, action: Action): boolean {
  const allowed: readonly string[] = ROLES_BY_ACTION[action];
  return allowed.includes(role);
}
