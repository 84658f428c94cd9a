<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="primary">#62C268</color>
    <color name="on_primary">#06200A</color>
</resources>
