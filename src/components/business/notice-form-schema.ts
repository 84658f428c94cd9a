import { object } from 'yup';
import { buildNoticeSchema } from '../../domain/forms/business-form';
import { NOTICE_PLACEHOLDERS } from '../../i18n/notice-templates';

export const noticeFormSchema = object({
  privacyNoticeText: buildNoticeSchema(NOTICE_PLACEHOLDERS),
});
