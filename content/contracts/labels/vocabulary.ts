/**
 * The words that a sentence needs in order to state an agreed figure. Any other word may restrict the figure to an
 * add-on, a special case or another contract. A trailing "-" stands for any ending.
 */
const WORDS = {
  grammar: `jsem jsme jste jsou byl byla bylo byly bude budou budete budeme mate maji pro pod pred dle podle mezi jako ode tedy
    tak take pak vsak dale jen vzdy nebo tato tuto teto touto tento toto tohoto timto tomto vas- vam nas- svuj- jeho jejiz
    jehoz ktery ktera ktere kterou vcetne spolu zaroven soucasne nove nov- pritom pricemz cimz coz takze nichz jak jiz iii`,
  scope: `kazd- vsech- obe oba obou ostatni- jedn- jakekoli- cel- zakladni- hlavni- pripad pripade nejmene minimalne min`,
  parties: `pojistitel- pojistnik- pojistovn- klient- dluzni- uverovan- uverujici- veritel- bank- ucastni- investor-
    zamestnavatel- spolecnost- poskytovatel- stran- pan pani panem manzel- obmyslen- poskozen- osob-`,
  agreeing: `cini sjedna- ujedna- dohod- stanov- urc- uzav- podepis- podeps- podpis- zavazuj- zvol- vybral- schval-
    potvrz- vystav- vyda- eviduj- vede veden- nese podil- vztahuj- uplatn- odec- odpovida predstavuje dosahuje vychazi
    stoji obsahuje zahrn- soucast- prijal- prijima- pise- zasil- vrat-`,
  boilerplate: `clanek oddil rozsah- uveden- nize povinen povinna opravnen- predmet- tvor- form- zaklade soulad- podmin- adres- sidl- naroz-
    doklad- zakonik- zustav- variabilni- symbol- ucet uctu`,
  paying: `plat- zaplat- zaplac- placen- hrad- hraz- uhrad- vyplat- vyplac- nahrad- pln- poskyt- pujc- splac- splat-
    spor- prispiv- prispev- invest- vklad- ulozk- posil- uroc- urok-`,
  figures: `smlouv- smluvni- cisl- pojist- pripojist- castk- castce limit- vys vyse vysi hranic- horni spoluucast- kryt- kryj-
    chran- ochran- udalost- nebezpec- rizik- skod- ujm- cen- slev- bonus- vysledn- konecn- bezn- lhutni- pravideln-
    uver- dluh jistin- penezni- prostredk- vycerpan- nesplacen- hypote- spotrebitelsk- sazb- zapujcni- pevn- fix- nemenn- anuitni- penzijni- doplnkov- zivot- cestovni- korun-`,
  time: `dne dnem den dni dat- dob- obdobi- rok- rocn- let mesic- ctvrtlet- pololet- jednorazov- poc- zac- vznik- nabyv-
    ucinn- trv- kon- neurcit- vyroc- predem frekvenc- hod- led- unor- brez- dub- kvet- cerv- srp- zari rij- listopad- prosin-`,
  covers: `odpovednost- obcansk- clen- povinn- ruceni- provoz- zpusoben- zdravi majet- vec- havari- vozidl- vuz vozu aut-
    skel skl- celni- stavb- budov- dum domu rodinn- byt bytu bytov- jednotk- nemovit- chat- chalup- domacnost- vybaveni-
    zarizeni- soubor- movit- cinnost- povod- zaplav- lecebn- vyloh- zavazad- smrt- umrti pricin- invalidit- tret- stup- vazn- zavazn-
    onemocneni- nemoci nasledk- uraz-`,
};

export const AGREEMENT_WORD = new RegExp(
  `^(?:${Object.values(WORDS).join(" ").replaceAll("-", ".*").split(/\s+/).join("|")})$`,
);

/** "Při" introduces a special case, except in this phrase. Matches the printed text. */
export const PER_EVENT_PHRASE = /při (jedné|každé) /i;

/** The subject of a sentence, where it is a company. */
export const LEADING_COMPANY = /^(\S+ ){0,4}(a\. ?s|s\. ?r\. ?o)\.,? ?/;

/** After a value, these words open a detail of it or a new statement, and not the verb of its own statement. */
export const NEW_PHRASE =
  /^ ?((rocne|mesicne|p\. ?a\.) ?)?(a|i|na|pro|za|k|ke|s|z|ze|u|v|ve|do|od|po|podle|jako|mezi)\b/;
