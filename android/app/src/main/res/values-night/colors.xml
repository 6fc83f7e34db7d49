<resources>
    <color name="primary">#8AB4FF</color>
    <color name="surface">#171B23</color>
</resources>
