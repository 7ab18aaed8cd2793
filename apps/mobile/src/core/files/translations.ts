const en = {
  photos: 'Photos',
  photo: 'Photo {{number}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  choosePhotos: 'Choose photos',
  takePhoto: 'Take a photo',
  removePhoto: 'Remove photo {{number}}',
  permissionDenied:
    'The app has no access to your camera or photos. You can continue without photos, or allow access in the settings.',
  attachments: 'Attachments',
  attachPdf: 'Attach a PDF',
  removeAttachment: 'Remove {{name}}',
  openSettings: 'Open settings',
  file: 'Document',
  ready: 'The file is ready',
  shareFile: 'Share the file',
  cannotDisplay: 'The file cannot be shown here',
  cannotDisplayHint: 'Share it to open it in another app.',
  errors: {
    FILE_TOO_LARGE: 'The file is larger than {{maxMegabytes}} MB.',
    FILE_TOO_COMPLEX: 'The file has too much content to process. Try a smaller part of it.',
    PDF_PASSWORD_REQUIRED: 'The PDF needs a password. Save a copy without one, and choose that.',
    UPLOAD_INTERRUPTED: 'The upload was interrupted. Try again.',
    PHOTO_INVALID: 'The photo could not be read. Choose a JPEG, PNG or WebP image.',
    PHOTO_TOO_MANY_PIXELS: 'The photo is larger than {{maxMegapixels}} megapixels.',
    BOARD_DOCUMENT_TYPE_UNSUPPORTED:
      'Choose a PDF, an image, or a Word or Excel file. Save an older .doc or .xls file as .docx or .xlsx first.',
    DOCUMENT_TYPE_UNSUPPORTED: 'Choose a PDF file, or a JPEG, PNG or WebP image.',
  },
};

const sv: typeof en = {
  photos: 'Bilder',
  photo: 'Bild {{number}} av {{total}}',
  previousPhoto: 'Föregående bild',
  nextPhoto: 'Nästa bild',
  choosePhotos: 'Välj bilder',
  takePhoto: 'Ta en bild',
  removePhoto: 'Ta bort bild {{number}}',
  permissionDenied:
    'Appen har inte tillgång till din kamera eller dina bilder. Du kan fortsätta utan bilder eller ge tillgång i inställningarna.',
  attachments: 'Bilagor',
  attachPdf: 'Bifoga en PDF',
  removeAttachment: 'Ta bort {{name}}',
  openSettings: 'Öppna inställningar',
  file: 'Dokument',
  ready: 'Filen är klar',
  shareFile: 'Dela filen',
  cannotDisplay: 'Filen kan inte visas här',
  cannotDisplayHint: 'Dela den för att öppna den i en annan app.',
  errors: {
    FILE_TOO_LARGE: 'Filen är större än {{maxMegabytes}} MB.',
    FILE_TOO_COMPLEX:
      'Filen har för mycket innehåll för att kunna behandlas. Försök med en mindre del.',
    PDF_PASSWORD_REQUIRED:
      'PDF-filen kräver ett lösenord. Spara en kopia utan lösenord och välj den.',
    UPLOAD_INTERRUPTED: 'Uppladdningen avbröts. Försök igen.',
    PHOTO_INVALID: 'Bilden gick inte att läsa. Välj en JPEG-, PNG- eller WebP-bild.',
    PHOTO_TOO_MANY_PIXELS: 'Bilden är större än {{maxMegapixels}} megapixel.',
    BOARD_DOCUMENT_TYPE_UNSUPPORTED:
      'Välj en PDF, en bild eller en Word- eller Excelfil. Spara först en äldre .doc- eller .xls-fil som .docx eller .xlsx.',
    DOCUMENT_TYPE_UNSUPPORTED: 'Välj en PDF-fil eller en JPEG-, PNG- eller WebP-bild.',
  },
};

export const filesTranslations = { en, sv };
