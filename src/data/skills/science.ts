import type { SkillField } from '@/types/keyword.types';

export const science: SkillField = {
  tool: `
    HPLC|high-performance liquid chromatography, UPLC, gas chromatography|GC, GC-MS, LC-MS|LC-MS/MS
    ICP-MS, mass spectrometry, NMR, FTIR, UV-Vis, X-ray diffraction|XRD
    scanning electron microscopy, LIMS, electronic lab notebooks|ELN, Benchling
    GraphPad Prism|GraphPad, FlowJo, ImageJ, Bioconductor, Nextflow, !Empower, bioreactors
    centrifuges, liquid handlers, laboratory equipment|lab equipment, REDCap, Medidata Rave|Medidata
    Veeva Vault, CTMS, electronic data capture|EDC, eTMF|trial master file|TMF, NVivo, EndNote
    PubMed, AKTA, FPLC, Illumina, plate readers, spectrophotometers, biosafety cabinets, fume hoods
    Karl Fischer, differential scanning calorimetry|DSC, TGA, atomic force microscopy|AFM
    Raman spectroscopy, ChemDraw, PyMOL, RDKit, AlphaFold, Seurat, Snakemake, SnapGene, Argus Safety
    MedDRA, OnCore
  `,
  method: `
    PCR, qPCR|RT-qPCR|real-time PCR, ELISA, Western blotting|Western blot, flow cytometry|FACS
    cell culture|tissue culture|mammalian cell culture, molecular cloning|?cloning, transfection
    CRISPR, gene editing, next-generation sequencing|NGS, RNA-seq, DNA extraction, RNA extraction
    gel electrophoresis, SDS-PAGE, protein purification, protein expression, chromatography
    spectroscopy, microscopy, confocal microscopy, immunohistochemistry|IHC, immunofluorescence
    immunoassays, histology, assay development, cell-based assays, high-throughput screening
    pipetting, titration, wet chemistry, sample preparation, sample collection, media preparation
    fermentation, organic synthesis, formulation development|?formulation, method development
    method validation, stability testing, environmental monitoring
    technology transfer|tech transfer, process development, scale-up, laboratory testing|lab testing
    clinical research, clinical monitoring|site monitoring, clinical data management
    clinical operations, patient recruitment, protocol development
    adverse event reporting|adverse events, source data verification, pharmacovigilance|drug safety
    regulatory affairs, regulatory submissions, post-market surveillance, computer system validation
    literature reviews, systematic reviews, meta-analysis, qualitative research
    quantitative research, mixed methods, research design|study design, scientific writing
    peer review, research and development|R&D, fieldwork, ddPCR, Sanger sequencing
    single-cell sequencing, library preparation, primer design, protein engineering
    protein characterization, cell line development, cell counting, upstream processing
    downstream processing, tangential flow filtration|TFF, lyophilization, aseptic processing
    buffer preparation, reagent preparation, dissolution testing, endotoxin testing
    sterility testing, microbial testing, chemical analysis, materials characterization
    molecular modeling, molecular dynamics, variant calling, animal studies|animal models, necropsy
    cryopreservation, cleaning validation, equipment qualification
    deviation investigations|?deviations, batch release, laboratory management|lab management
    study start-up, site initiation, query resolution, drug accountability, medical affairs
    signal detection, manuscript preparation, survey research
  `,
  domain: `
    molecular biology, cell biology, microbiology, biochemistry, immunology, virology, genetics
    genomics, proteomics, bioinformatics, computational biology, neuroscience, toxicology, ?biology
    ?chemistry, ?physics, analytical chemistry, organic chemistry, medicinal chemistry
    materials science, polymers, electrochemistry, optics, photonics, biotechnology|biotech
    biologics, cell therapy, gene therapy, drug discovery, drug development, in vivo, in vitro
    clinical trials|clinical studies, informed consent, IRB|institutional review board, IACUC
    case report forms|CRFs, CDISC, SDTM, Good Clinical Practice|ICH-GCP|GCP
    Good Laboratory Practice|GLP, GMP|cGMP|Good Manufacturing Practices, GxP, ICH guidelines
    FDA regulations|FDA, 21 CFR Part 11, 21 CFR 820, 510(k), EU MDR, ISO 13485, ISO 14971, ISO 17025
    IEC 62304, CLIA, medical devices, design controls, laboratory safety|lab safety, biosafety
    cleanroom|clean room, ?life sciences, ?pharmaceutical, stem cells, antibodies, biomarkers, mRNA
    viral vectors, vaccine development, small molecules, synthetic biology, structural biology
    cancer biology, metabolomics, transcriptomics, food science, polymer chemistry, nanotechnology
    thin films, quantum computing, translational research, preclinical studies, clinical development
    clinical protocols, clinical study reports, IND submissions, eCTD, CMC, ADaM
    Good Documentation Practices, GAMP 5, ALCOA, ISO 10993, IEC 60601, IVDR, CE marking
    EMA regulations, MHRA
  `,
  credential: `
    CCRC, CCRA, SOCRA, Regulatory Affairs Certification
  `,
};
