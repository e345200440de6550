/** One form per CLDR plural category, selected by the `count` parameter. Welsh uses all six. */
export type PluralMessage = { other: string } & Partial<
  Record<'zero' | 'one' | 'two' | 'few' | 'many', string>
>;

/** Text with `{name}` placeholders. */
export type Message = string | PluralMessage;

/** A catalogue with exactly the keys of `Source`. */
export type Translations<Source> = Record<keyof Source, Message>;

type PlaceholderName<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : never;

/** The arguments that follow a message's key: none, or an object with a value for each placeholder. */
export type MessageArguments<Source> = Source extends PluralMessage
  ? [values: { count: number } & Record<PlaceholderName<Source['other']>, string | number>]
  : [PlaceholderName<Source>] extends [never]
    ? []
    : [values: Record<PlaceholderName<Source>, string | number>];
