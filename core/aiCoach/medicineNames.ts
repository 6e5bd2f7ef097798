const GENERIC = `
  insulin glargine detemir degludec icodec lispro aspart glulisine nph glucagon metformin
  glipizide gliclazide glimepiride glyburide glibenclamide repaglinide pioglitazone acarbose
  sitagliptin linagliptin empagliflozin dapagliflozin canagliflozin semaglutide liraglutide
  dulaglutide tirzepatide exenatide lixisenatide retatrutide pramlintide voglibose orlistat
  phentermine topiramate naltrexone bupropion spironolactone letrozole clomiphene clomifene
  levothyroxine thyroxine atorvastatin simvastatin rosuvastatin ezetimibe fenofibrate lisinopril
  ramipril losartan amlodipine furosemide indapamide warfarin clopidogrel aspirin ibuprofen
  naproxen paracetamol acetaminophen prednisone prednisolone dexamethasone cortisone gabapentin
  pregabalin sertraline melatonin berberine inositol`;

const BRANDS = `
  lantus levemir tresiba toujeo basaglar abasaglar semglee humalog novolog novorapid novomix
  fiasp lyumjev apidra admelog humulin novolin actrapid mixtard insulatard afrezza soliqua
  xultophy baqsimi gvoke glucophage glumetza fortamet glycomet glucotrol diamicron amaryl actos
  januvia janumet tradjenta trajenta onglyza galvus jardiance synjardy farxiga forxiga xigduo
  invokana steglatro ozempic wegovy rybelsus victoza saxenda trulicity mounjaro zepbound byetta
  bydureon xenical qsymia contrave aldactone femara clomid provera ovasitol synthroid lipitor
  crestor zocor norvasc lasix eliquis xarelto tylenol advil lyrica`;

const CLASSES_AND_FORMS = `
  medicine medication prescription prescribed drug pill tablet capsule injection inject injected
  injecting injectable syringe vial dose dosed dosage dosing overdose microdose titrate bolus
  prebolus bolused bolusing basal statin steroid antibiotic antidepressant diuretic painkiller
  contraceptive sulfonylurea biguanide inhibitor supplement glp sglt dpp`;

const SLANG = `
  med tabs jab shot pen pump omnipod rx iob slin lantis lantas wegovi wagovy sema tirz ozzy spiro levo metf`;

export const MEDICINE_WORDS = [GENERIC, BRANDS, CLASSES_AND_FORMS, SLANG]
  .join(' ')
  .trim()
  .split(/\s+/);

/** The endings by which generic names are made, for those not listed. */
export const GENERIC_ENDING =
  /..(formin|gliflozin|gliptin|glutide|patide|glitazone|glinide|pril|sartan|statin|olol|dipine|thiazide|prazole|cillin|mycin|floxacin|oxetine|azepam|xaban)e?s?$/;

/** Everyday words that are one slip away from a listed one. */
export const LOOKALIKES = new Set(
  `meditation mediation infection injector glycogen inulin aspiring insuring table tables
   overdone overdue supplant contrive lyrical creator prover proverb`.split(/\s+/),
);
