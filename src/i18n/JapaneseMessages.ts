/** The keys of the English messages, without the `_one` plural forms, which Japanese does not have. */
export type JapaneseMessages<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : JapaneseMessages<Messages[Key]>;
};
