import type { LimitField } from "@/shared/contracts/details";
import { type Term, WEAK } from "./term";

export type CoverRole = LimitField | "other";

export const COVER_TERMS: Term<CoverRole>[] = [
  [
    "other",
    /(vedlejsi|ostatni) (stavb|budov|objekt).*|(smrt\w*|invalidit\w+) (\w+ ){0,2}(uraz|nehod).*|odpovednost\w* (zamestnan|z vykonu|z drzby|z vlastnictvi|vlastnika).*|(zpozdeni|zubni|stomatolog|cennosti|zprosteni).*/,
  ],
  [
    "other",
    /asisten|storno|pravni (ochran|pomoc)|uraz|garaz|odtah|nahradni\w* voz|neschopnost|hospitaliz|stavebni soucasti|elektronik|jizdni kol|vandal|prepeti|zivel|odcizeni|\bstret/,
    WEAK,
  ],
  ["liability", /odpovednost.{0,60}|povinne\w* ruceni/],
  ["liability", /(ujm|skod)\w* na (zdravi|majetku|veci)|(majetkov|vecn)\w+ (skod|ujm)/, WEAK],
  ["collision", /havari|kasko|all ?risk|castka vozidla/],
  ["contents", /(?<!(clen|vedeni|provoz|spolecn)\w{0,3} )domacnost|vybaveni( bytu| domu)?|\bmovit\w+ vec/],
  [
    "building",
    /(?<!(ploch[ay]|adresa|typ|druh|stari|dispozice|konstrukce|cislo|zabezpeceni) )(\bstavb[ayu]\b|staveb\b|budov|nemovitost|\bdum\b|\bdomu\b|\bbytu?\b|bytov\w+ jednotk|\bchat[ay]\b|chalup)/,
  ],
  ["medical", /lecebn\w+ vyloh|naklady na leceni|lecebne naklady|\blecb[au]\b/],
  ["luggage", /zavazad/],
  ["death", /smrt|umrti/],
  // The third degree is the one that stops all income.
  ["other", /invalidit\w+ (ii?|[12])\. ?st.*/],
  ["disability", /invalidit/],
  ["illness", /(vazn|kritick)\w+ (onemocneni|nemoc|chorob)/],
  ["injury", /trval\w+ nasledk/],
  ["flood", /povod(en|ne)/, WEAK],
  ["glass", /\bskel\b|\bskl[ao]\b/],
];

export const NOT_COVERED =
  /nesjednan\w*|nesjednava\w*|neni sjednan\w*|nepojisten\w*|neni pojisten\w*|nezvolen\w*|^ne$/g;

export const NO_DEDUCTIBLE = /bez spoluucasti/g;
