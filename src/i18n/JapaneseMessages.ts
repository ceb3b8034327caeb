/** The keys of the English messages, without the plural forms that Japanese does not have. */
export type JapaneseMessages<Messages> = {
  [
    Key in keyof Messages as Key extends `${string}_${'one' | 'two' | 'few'}` ? never : Key
  ]: Messages[Key] extends string ? string : JapaneseMessages<Messages[Key]>;
};
