import type { CrewType } from "@crewlark/domain/users/user.schema";
import type { PersonName } from "./people";

export const SAMPLE_AIRCRAFT = {
	N650CL: "Gulfstream G650",
	N780CL: "Falcon 8X",
	N350CL: "Challenger 350",
	N600CL: "Embraer Praetor 600",
	"G-LARK": "Global 7500",
};

export interface SampleTrip {
	/** Days from today to the first departure. Each later leg departs `legIntervalDays` after the previous one. */
	day: number;
	legIntervalDays?: number;
	/** Airport codes, separated by the hours of flight between them. */
	route: string;
	registration: keyof typeof SAMPLE_AIRCRAFT;
	accepted?: PersonName[];
	offered?: PersonName[];
	declined?: [PersonName, reason: string];
	/** Seats in addition to those of `accepted`. */
	openSeats?: CrewType[];
	outcome?: "draft" | "cancelled" | "delayed";
	notes?: string;
}

// prettier-ignore
export const SAMPLE_TRIPS: SampleTrip[] = [
	{ day: -24, route: "KTEB 2.75 KPBI 2.5 KTEB", registration: "N350CL", accepted: ["Ana Ruiz", "Tom Akers"] },
	{ day: -21, route: "KVNY 1.75 KSUN 2 KVNY", registration: "N780CL", accepted: ["Leo Marsh", "Yuki Mori", "Grace Kim"] },
	{ day: -17, route: "EGLF 1.5 LSGG 1.5 EGLF", registration: "G-LARK", accepted: ["Ingrid Dahl", "Owen Price", "Elise Caron"] },
	{ day: -14, route: "KBOS 1 CYUL 1 KBOS", registration: "N600CL", accepted: ["Ana Ruiz", "Hannah Voss"] },
	{ day: -11, route: "KHPN 4.25 KEGE 3.5 KHPN", registration: "N350CL", accepted: ["Jide Oke", "Tom Akers"], outcome: "cancelled" },
	{ day: -8, route: "KTEB 2.75 MYNN 2.75 KTEB", registration: "N650CL", accepted: ["Ana Ruiz", "Jide Oke", "Maya Lind"], legIntervalDays: 3 },
	{ day: -6, route: "KVNY 2.25 MMSD 2.25 KVNY", registration: "N780CL", accepted: ["Leo Marsh", "Carlos Mendes", "Theo Walsh"] },
	{ day: -2, route: "EGLF 6.75 OMDW 7.5 EGLF", registration: "G-LARK", accepted: ["Ingrid Dahl", "Farah Haddad", "Zoë O’Neill", "Piotr Nowak"], legIntervalDays: 4 },
	{ day: -1, route: "KHPN 3.75 KAUS 3.25 KHPN", registration: "N350CL", accepted: ["Hannah Voss", "Tom Akers", "Elise Caron"] },
	{ day: 1, route: "KBOS 2.5 KMDW 2 KBOS", registration: "N600CL", accepted: ["Ana Ruiz", "Owen Price"], legIntervalDays: 1, notes: "Two passengers. Show time is 90 minutes before departure." },
	{ day: 3, route: "KVNY 4.5 KOPF 5.25 KVNY", registration: "N780CL", accepted: ["Yuki Mori", "Carlos Mendes", "Sana Kaur"] },
	{ day: 4, route: "KTEB 6.75 EGGW 2 LFMN", registration: "N650CL", accepted: ["Ana Ruiz"], offered: ["Jide Oke"], openSeats: ["pilot", "flight_attendant"], outcome: "delayed", notes: "Six passengers. Crew hotel booked in Luton for two nights. Bring your passport." },
	{ day: 8, route: "KVNY 5.5 PHNL 5 KVNY", registration: "N780CL", accepted: ["Yuki Mori", "Noor Bakri"], declined: ["Leo Marsh", "Recurrent training in Dallas that week."], openSeats: ["pilot"] },
	{ day: 9, route: "KHPN 4.25 KASE 3.5 KHPN", registration: "N350CL", accepted: ["Hannah Voss", "Tom Akers"], legIntervalDays: 3, notes: "Daylight arrival only at Aspen." },
	{ day: 13, route: "KBOS 2 TXKF 2.25 KBOS", registration: "N600CL", accepted: ["Owen Price", "Theo Walsh"], offered: ["Ana Ruiz"], openSeats: ["pilot"] },
	{ day: 15, route: "LFMN 0.75 LSGG 8.5 KTEB", registration: "N650CL", accepted: ["Jide Oke", "Ingrid Dahl", "Elise Caron"] },
	{ day: 18, route: "KVNY 5.25 PANC 5 KVNY", registration: "N780CL", accepted: ["Leo Marsh", "Carlos Mendes", "Ray Dalton"], legIntervalDays: 3 },
	{ day: 20, route: "KTEB 7.75 LIRA 9.25 KTEB", registration: "N650CL", openSeats: ["pilot", "pilot", "flight_attendant"], outcome: "draft", notes: "Waiting for the owner to confirm the dates." },
	{ day: 21, route: "EGLF 6.75 OMDW 7.25 WSSL 6.5 RJTT 7 PHNL 5 KVNY", registration: "G-LARK", accepted: ["Ingrid Dahl", "Farah Haddad", "Zoë O’Neill", "Imani Cole", "Helen Strand"], notes: "Investor tour. Visas are arranged by the office." },
	{ day: 25, route: "KHPN 4.5 KJAC 3.75 KHPN", registration: "N350CL", openSeats: ["pilot", "pilot"], outcome: "draft" },
	{ day: 26, route: "KTEB 2.75 MYNN 2.75 KTEB", registration: "N650CL", accepted: ["Jide Oke", "Maya Lind"], outcome: "cancelled" },
	{ day: 29, route: "KBOS 2.5 KSAV 2.25 KBOS", registration: "N600CL", accepted: ["Ana Ruiz", "Hannah Voss", "Luis Ortega"] },
	{ day: 32, route: "KVNY 1 KLAS 1 KVNY", registration: "N780CL", accepted: ["Leo Marsh", "Yuki Mori"], legIntervalDays: 1 },
	{ day: 35, route: "KTEB 3.75 TNCM 4 KTEB", registration: "N650CL", accepted: ["Jide Oke", "Tom Akers"], offered: ["Maya Lind", "Noor Bakri", "Grace Kim"], openSeats: ["flight_attendant"] },
	{ day: 38, route: "KVNY 9.75 EGLF", registration: "G-LARK", accepted: ["Owen Price", "Farah Haddad"], notes: "Positioning flight without passengers." },
	{ day: 41, route: "KHPN 3.5 KDAL 3 KHPN", registration: "N350CL", accepted: ["Hannah Voss", "Carlos Mendes", "Victor Osei"] },
	{ day: 45, route: "KVNY 2.75 CYVR 2.75 KVNY", registration: "N780CL", accepted: ["Leo Marsh", "Yuki Mori", "Sana Kaur"] },
	{ day: 49, route: "KTEB 9.25 SBGR 9.5 KTEB", registration: "N650CL", accepted: ["Carlos Mendes", "Jide Oke", "Theo Walsh", "Claire Dubois"], legIntervalDays: 4 },
	{ day: 54, route: "EGLF 2 ENGM 2 EGLF", registration: "G-LARK", accepted: ["Ingrid Dahl", "Owen Price"] },
	{ day: 60, route: "KBOS 3.25 KAPF 3 KBOS", registration: "N600CL", openSeats: ["pilot", "pilot"], outcome: "draft" },
];
