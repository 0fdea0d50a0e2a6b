import * as z from "zod";

export const mortgageCardSchema = z.never();
