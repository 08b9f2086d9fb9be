/** Each capability adds its own tables to this interface, beside the SQL that makes them. */
export interface Tables {
  installation: { mode: 'demo' | 'production' };
}
