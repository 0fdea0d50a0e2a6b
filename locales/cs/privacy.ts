export const privacy = {
  consents: {
    title: "Souhlasy",
    heading: "S čím jste souhlasili",
    intro: "Každý souhlas patří k jednomu produktu. Žádný nepoužíváme k reklamě.",
    givenOn: "Uděleno {{day, day}}",
    withdrawnOn: "Odvoláno {{day, day}}",
    optional: "Tento souhlas můžete odvolat",
    withdraw: "Odvolat souhlas",
    question: "Odvolat tento souhlas?",
    withdrawn: "Souhlas je odvolaný.",
    effects: {
      electronicDelivery:
        "Požádáme pojišťovnu, aby vám dokumenty k této smlouvě posílala poštou. Pojištění se nemění.",
      bankSharing: "Bez něj hypotéku sjednat nemůžeme. Žádost proto skončí a čekající cashback zanikne.",
      retrieval: "Žádost zrušíme, podepsaný souhlas smažeme a přestaneme ho používat.",
    },
    required: "Ostatní souhlasy jsou součástí smlouvy a končí spolu s ní.",
    emptyTitle: "Zatím žádné souhlasy",
    emptyText: "Žádáme o ně, jen když si něco sjednáváte nebo pro vás máme vyžádat smlouvu.",
  },
  export: {
    title: "Stáhnout moje údaje",
    heading: "Všechno v jednom souboru ZIP",
    size: "Velikost",
    megabytes: "asi {{size}} MB",
    fileCount: "Dokumenty",
    records: {
      title: "Všechny vaše záznamy",
      text: "Profil, pojištění, hypotéky, investice, cíle i zprávy ve formátu, který přečtou jiné aplikace.",
    },
    files: {
      title: "Původní dokumenty",
      text: "Smlouvy, které jste nahráli, a dokumenty, které jsme vám vystavili.",
    },
    warning: "Soubor není chráněný heslem. Uložte ho na bezpečné místo.",
    submit: "Stáhnout",
  },
  deletion: {
    title: "Smazání účtu",
    heading: "Než odejdete",
    cashbackLabel: "Cashback, o který přijdete",
    cashbackDetail: "Potvrzeno {{balance, money}}, na potvrzení čeká {{pending, money}}",
    noCashback: "Nemáte žádný nevyplacený cashback, takže o žádný nepřijdete.",
    activePolicies_one: "Vaše pojištění platí dál",
    activePolicies_few: "Vaše {{count}} pojištění platí dál",
    activePolicies_other: "Vašich {{count}} pojištění platí dál",
    activePoliciesText: "Smazáním účtu žádnou smlouvu nevypovíte. Pojistné platíte pojišťovně i nadále.",
    openApplications_one: "Nevyřízenou žádost zrušíme",
    openApplications_few: "{{count}} nevyřízené žádosti zrušíme",
    openApplications_other: "{{count}} nevyřízených žádostí zrušíme",
    deleted: {
      title: "Co smažeme",
      identity: "Vaše jméno, kontakty a účet pro výplaty",
      documents: "Smlouvy, pojištění, hypotéky a všechny jejich soubory",
      activity: "Vaše odpovědi, skóre, cíle, lekce a zprávy",
      devices: "Přihlášení na všech zařízeních a údaje v tomto",
    },
    kept: {
      title: "Co zůstane",
      transactions: "Dokončené transakce, anonymně",
      transactionsText: "Částky a data obchodů a výplat zůstanou v účetnictví bez vašeho jména a čísla účtu.",
      archive: "Záznamy o sjednání, deset let",
      archiveText:
        "Makléř je musí uchovávat ze zákona. Nesou vaše jméno a jsou v našem archivu mimo aplikaci.",
    },
    downloadFirst: "Nejdřív si údaje stáhněte",
    downloadFirstDetail: "Později už je neobnovíme",
    continue: "Pokračovat ke smazání",
    submit: "Smazat můj účet",
    question: "Smazat účet natrvalo?",
    questionText: "Vaše údaje i soubory smažeme okamžitě. Tento krok nejde vrátit.",
    done: "Váš účet je smazaný.",
    blocked: {
      title: "Ještě u nás máte peníze",
      text: "Účet půjde smazat, až budou všechny zpátky u vás.",
      close: "Zrušte investiční účet",
      closeText: "Pokud ho máte, všechno na něm prodáme.",
      account: "Zkontrolujte účet pro výplaty",
      accountText: "Peníze pošleme na něj.",
      wait: "Počkejte na výplatu",
      waitText: "Až ji odešleme, dáme vám vědět. Pak se sem vraťte.",
      action: "Přejít na investice",
    },
  },
  broker: {
    title: "Váš makléř",
    operatedBy: "Oporu provozuje",
    companyId: "IČO {{id}}",
    write: "Napište nám",
    call: "Zavolejte nám",
    pay: {
      title: "Kdo nás platí",
      text: "Za sjednání nám nic neplatíte. Provizi dostáváme od poskytovatele a cashback vyplácíme z vlastních prostředků.",
    },
    register: {
      title: "Kdo na nás dohlíží",
      text: "Česká národní banka, která vede veřejný registr zprostředkovatelů.",
    },
    complaints: {
      title: "Když se něco nepovede",
      text: "Stížnost podejte nám nebo České národní bance. Spory o životní pojištění, úvěry a investice řeší finanční arbitr, o ostatní pojištění Česká obchodní inspekce.",
    },
  },
  notice: {
    title: "Ochrana osobních údajů",
    heading: "Vaše údaje slouží jen vám",
    intro: "V aplikaci není reklama, analytika ani sledování.",
    collected: {
      title: "Co uchováváme a proč",
      account: {
        title: "Váš účet",
        text: "Jméno, e-mail, a pokud je zadáte, i datum narození, telefon a adresu, abychom vám mohli službu poskytovat. Z hesla ukládáme jen otisk, ze kterého ho nelze přečíst.",
      },
      finances: {
        title: "Vaše finance",
        text: "Odpovědi, majetek, cíle a postup v lekcích, abychom spočítali skóre a mohli vám poradit.",
      },
      products: {
        title: "Vaše produkty",
        text: "Kalkulace, žádosti, obchody a čísla účtů, abychom sjednali, co si objednáte, a splnili zákonné povinnosti. U životního pojištění se ptáme i na zdraví.",
      },
      documents: {
        title: "Dokumenty a zprávy",
        text: "Nahrané smlouvy čte náš vlastní server. Každou zprávu z kontroly před vámi projde poradce.",
      },
    },
    recipients: {
      title: "Kdo je uvidí",
      advisers: {
        title: "Naši poradci",
        text: "Jen přes některý váš požadavek nebo při odesílání výplaty. Každé otevření požadavku zaznamenáváme.",
      },
      providers: {
        title: "Pojišťovny a banky",
        text: "Jen když si něco objednáte, podáte žádost nebo podepíšete souhlas. Při srovnávání nabídek jim nic neposíláme.",
      },
      processors: {
        title: "Naše banka a poskytovatel e-mailu",
        text: "Banka dostane číslo vašeho účtu kvůli výplatě. Poskytovatel e-mailu doručuje naše zprávy.",
      },
    },
    retention: {
      title: "Jak dlouho je máme",
      account: {
        title: "Dokud účet nesmažete",
        text: "Pak zůstanou jen anonymizované transakce a záznam o přístupech poradců. V zálohách je kopie, dokud nevyprší.",
      },
      quotes: {
        title: "Neobjednané kalkulace kratší dobu",
        text: "Kalkulace životního pojištění i s údaji o zdraví mažeme po 90 dnech, ostatní nejpozději do tří let.",
      },
      archive: {
        title: "Záznamy o sjednání deset let",
        text: "Makléř je musí uchovávat ze zákona, kopie každého proto míří do našeho archivu.",
      },
      device: {
        title: "V tomto zařízení do odhlášení",
        text: "Díky šifrované kopii aplikace funguje i offline.",
      },
    },
    rights: {
      title: "Vaše práva",
      control: {
        title: "Rozhodujete vy",
        text: "V profilu můžete údaje opravit, stáhnout i smazat a odvolat souhlasy. Chcete-li vznést námitku nebo zpracování omezit, napište nám.",
      },
      complaint: { title: "Můžete si stěžovat", text: "U Úřadu pro ochranu osobních údajů (uoou.gov.cz)." },
    },
    controller: "Správce údajů",
  },
};
