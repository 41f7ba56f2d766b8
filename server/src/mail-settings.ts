import * as z from 'zod';

const mailAddress = z.email({
  pattern: z.regexes.html5Email,
  error: 'Must be a mail address such as on-call@example.org',
});

/** For the mail about unattended alerts. There is no default server: mail goes only through the programme's own. */
export const mailSettings = z
  .object({
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'Must be an address such as smtp://user:password@mail.example.org:587, or smtps:// for port 465',
      })
      .optional(),
    MAIL_FROM: z
      .string()
      .refine(
        (sender) => mailAddress.safeParse(/<(.*)>$/.exec(sender)?.[1] ?? sender).success,
        'Must be a sender such as telehf@example.org or TeleHF <telehf@example.org>',
      )
      .optional(),
    ON_CALL_EMAIL: z
      .string()
      .default('')
      .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
      .pipe(z.array(mailAddress)),
    UNATTENDED_MINUTES: z.coerce.number().int().min(1).max(1440).default(30),
  })
  .refine(({ SMTP_URL, ON_CALL_EMAIL }) => SMTP_URL === undefined || ON_CALL_EMAIL.length > 0, {
    path: ['ON_CALL_EMAIL'],
    error: 'Needed with SMTP_URL. It is where unattended alerts are mailed to',
  });
