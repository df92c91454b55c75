export type TemplateValues = Record<string, string | number>;

/** Fills `{{name}}` slots. The app's translations use the same slots. */
export function fillTemplate(template: string, values: TemplateValues = {}): string {
  return template.replace(/\{\{(\w+)\}\}/g, (slot, name: string) => String(values[name] ?? slot));
}
