import type { Language } from '../domain/languages';

interface NoticeTemplate {
  namePlaceholder: string;
  text: string;
}

/** Each covers the information that article 13 of the GDPR requires. */
const NOTICE_TEMPLATES: Record<Language, NoticeTemplate> = {
  en: {
    namePlaceholder: '[BUSINESS NAME]',
    text: `Who holds your data
The data controller is [BUSINESS NAME], [ADDRESS]. You can write to [EMAIL].

What we keep
Your name, date and place of birth, sex, nationality, tax code and the details of your identity document; the date on which you read this notice and your signature, if you give one; for a minor, the name of a parent or guardian. Photos of your document are read on this device and are not kept.

Why
To identify you and manage your membership (article 6(1)(b) GDPR), and to meet our legal, tax and insurance obligations (article 6(1)(c)). Without these details we cannot enrol you. Automatic checks help our staff, but a person makes every decision.

Who sees it
Our authorised staff; the provider of the Iscrivo register, which stores it for us in the European Union; and advisers, insurers, federations or authorities where your membership or the law requires it. We do not transfer it outside the European Union.

For how long
While you are a member, and afterwards only for as long as the law requires.

Your rights
You can ask to see, correct, erase or receive your data, and to restrict or object to its use (articles 15 to 22 GDPR). You can also complain to the data protection authority: in Italy, the Garante per la protezione dei dati personali.`,
  },
  it: {
    namePlaceholder: '[NOME ATTIVITÀ]',
    text: `Chi tratta i tuoi dati
Il titolare del trattamento è [NOME ATTIVITÀ], con sede in [INDIRIZZO]. Puoi scrivere a [EMAIL].

Quali dati conserviamo
Nome e cognome, data e luogo di nascita, sesso, cittadinanza, codice fiscale ed estremi del documento d’identità; la data di presa visione di questa informativa e l’eventuale firma; per i minorenni, il nome di un genitore o tutore. Le foto del documento vengono lette su questo dispositivo e non sono conservate.

Perché
Per identificarti e gestire la tua iscrizione (art. 6, par. 1, lett. b del GDPR) e per adempiere agli obblighi di legge, fiscali e assicurativi (art. 6, par. 1, lett. c). Senza questi dati non possiamo iscriverti. I controlli automatici aiutano il personale, ma ogni decisione è presa da una persona.

Chi può vederli
Il nostro personale autorizzato; il fornitore del registro Iscrivo, che li conserva per nostro conto nell’Unione europea; consulenti, assicurazioni, federazioni o autorità, quando lo richiedono l’iscrizione o la legge. Non li trasferiamo fuori dall’Unione europea.

Per quanto tempo
Per la durata dell’iscrizione e, in seguito, solo per il tempo previsto dalla legge.

I tuoi diritti
Puoi chiedere l’accesso, la rettifica, la cancellazione o la portabilità dei dati, la limitazione del trattamento, oppure opporti al trattamento (artt. 15-22 del GDPR). Puoi inoltre proporre reclamo al Garante per la protezione dei dati personali.`,
  },
};

export const NOTICE_PLACEHOLDERS = [
  ...new Set(Object.values(NOTICE_TEMPLATES).flatMap(({ text }) => text.match(/\[.+?\]/g) ?? [])),
];

export function buildNoticeTemplate(language: Language, businessName: string): string {
  const { namePlaceholder, text } = NOTICE_TEMPLATES[language];
  return text.replace(namePlaceholder, () => businessName.trim() || namePlaceholder);
}
