import { z } from "zod";
import { idSchema, instantSchema } from "../api/common.schema";

export const noticeSchema = z.object({ id: idSchema, title: z.string(), body: z.string(), createdAt: instantSchema });
export type Notice = z.infer<typeof noticeSchema>;

export type NoticeFrame = { type: "notice.created"; data: Notice & { showBanner: boolean } };
