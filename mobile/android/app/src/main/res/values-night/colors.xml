<resources>
    <color name="paper">#171214</color>
    <color name="brand">#FF9DB6</color>
</resources>
