export type RefusalParams = Record<string, string | number>;

/**
 * A rule said no. `template` is the English sentence and also its translation key;
 * `field` names the input to show it beside.
 */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly template: string,
    readonly params: RefusalParams = {},
    readonly field?: string,
  ) {
    super(template.replace(/{{(\w+)}}/g, (_, name: string) => String(params[name])));
    this.name = 'Refusal';
  }

  at(field: string): Refusal {
    return new Refusal(this.code, this.template, this.params, field);
  }
}
