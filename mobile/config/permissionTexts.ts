import type { Language } from '@aljihu/contracts';

type PermissionKey = `NS${'Camera' | 'Contacts' | 'FaceID'}UsageDescription`;

/** iOS shows these in its permission alerts, in the phone's language. Android shows its own text. */
export const PERMISSION_TEXTS: Record<Language, Record<PermissionKey, string>> = {
  en: {
    NSCameraUsageDescription:
      'Aljihu uses the camera for your verification selfie and to scan payment QR codes.',
    NSContactsUsageDescription:
      'Aljihu reads only the contact you pick, to fill in their phone number.',
    NSFaceIDUsageDescription:
      'Aljihu uses Face ID to confirm your payments and changes to your account.',
  },
  ha: {
    NSCameraUsageDescription:
      'Aljihu yana amfani da kyamara don ɗaukar hoton fuskarka na tabbatar da shaida, da karanta lambar QR ta biyan kuɗi.',
    NSContactsUsageDescription:
      'Aljihu yana karanta bayanin mutumin da ka zaɓa kaɗai, don cike lambar wayarsa.',
    NSFaceIDUsageDescription:
      'Aljihu yana amfani da Face ID don tabbatar da biyan kuɗinka da canje-canje a asusunka.',
  },
  ig: {
    NSCameraUsageDescription:
      'Aljihu na-eji igwefoto ese foto ihu gị maka nkwado njirimara, na-agụkwa koodu QR ịkwụ ụgwọ.',
    NSContactsUsageDescription: 'Aljihu na-agụ naanị kọntaktị ị họọrọ, iji tinye nọmba ekwentị ya.',
    NSFaceIDUsageDescription:
      "Aljihu na-eji Face ID ekwenye ụgwọ ị na-akwụ na mgbanwe ndị ị na-eme n'akaụntụ gị.",
  },
  yo: {
    NSCameraUsageDescription:
      'Aljihu ń lo kámẹ́rà láti ya fọ́tò ojú rẹ fún ìfìdímúlẹ̀ ìdánimọ̀ àti láti ka kóòdù QR ìsanwó.',
    NSContactsUsageDescription:
      'Olùbásọ̀rọ̀ tí o bá yàn nìkan ni Aljihu ń kà, láti fi nọ́ńbà fóònù rẹ̀ sí i.',
    NSFaceIDUsageDescription:
      'Aljihu ń lo Face ID láti jẹ́rìí sí àwọn ìsanwó rẹ àti àwọn àyípadà sí àkáǹtì rẹ.',
  },
};
